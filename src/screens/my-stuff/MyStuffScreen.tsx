export function MyStuffScreen(): null {
  return null;
}
