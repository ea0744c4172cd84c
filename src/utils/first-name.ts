/** Enough to tell board members apart where a line is short. */
export function firstName(name: string): string {
  return name.split(' ')[0] ?? name;
}
