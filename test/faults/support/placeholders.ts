// A function inside a call's body stands for a value that is only known once the call is made.
import sharp from 'sharp';

/** The id of the stage's record in a list, such as 'tasks'. */
export function idOf(list, recordOn = (stage) => stage.record(list)) {
  return Object.assign(async (stage) => (await recordOn(stage)).id, { list });
}

let lastNumber = 0;

export function newNumber() {
  return (lastNumber += 1);
}

/** A new one each time, so that no address runs into its hourly quota. */
export function newAddress() {
  return `parent${newNumber()}@example.org`;
}

export function drawSquare(format = 'png') {
  const square = { width: 8, height: 8, channels: 3, background: 'teal' };
  return sharp({ create: square }).toFormat(format).toBuffer();
}

export function uploadOf(kind, bytes, name) {
  const form = new FormData();
  form.set('kind', kind);
  form.set('file', new Blob([bytes]), name);
  return form;
}

export async function receiptUpload() {
  return uploadOf('receipt', await drawSquare(), 'receipt.png');
}
