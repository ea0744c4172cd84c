export const EventMenu: (props: Record<string, unknown>) => null = () => null;
