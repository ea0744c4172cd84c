export function StartGroupScreen(): null {
  return null;
}
