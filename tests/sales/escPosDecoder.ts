export interface Printed {
  lines: {text: string; bold: boolean; tall: boolean}[];
  cuts: number;
  drawerKicks: number;
}

const [LF, ESC, FS, GS] = [0x0a, 0x1b, 0x1c, 0x1d];

/** What a printer would do with the bytes. It throws on any that is not ASCII or a known command. */
export function decodeEscPos(bytes: Uint8Array): Printed {
  const printed: Printed = {lines: [], cuts: 0, drawerKicks: 0};
  const mode = {bold: false, tall: false};
  let line = {text: '', ...mode};
  const commands: Record<string, [argumentCount: number, run?: (first?: number) => unknown]> = {
    [`${ESC}@`]: [0],
    [`${FS}.`]: [0],
    [`${ESC}M`]: [1],
    [`${ESC}t`]: [1],
    [`${ESC}E`]: [1, on => (mode.bold = on === 1)],
    [`${GS}!`]: [1, size => (mode.tall = size === 1)],
    [`${GS}V`]: [1, () => printed.cuts++],
    [`${ESC}p`]: [3, () => printed.drawerKicks++],
  };

  for (let at = 0; at < bytes.length; at++) {
    const [byte = 0, letter = 0, first] = bytes.subarray(at, at + 3);
    if (byte === LF) {
      printed.lines.push(line);
      line = {text: '', ...mode};
    } else if (byte >= 0x20 && byte <= 0x7e) {
      line = {text: line.text + String.fromCharCode(byte), ...mode};
    } else {
      const command = commands[`${byte}${String.fromCharCode(letter)}`];
      if (!command) throw new Error(`Unknown byte 0x${byte.toString(16)} at ${at}`);
      command[1]?.(first);
      at += 1 + command[0];
    }
  }
  if (line.text !== '') throw new Error(`Never printed: ${line.text}`);
  return printed;
}
