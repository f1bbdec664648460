/** Splits an invite or help code for reading aloud: "K7QM 4XPD". */
export function formatCode(code: string): string {
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}
