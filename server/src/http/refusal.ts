import type { ErrorBody } from '@bunting/core';

/** A request that Bunting turns down. Throwing one rolls its transaction back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: ErrorBody['fields'],
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal(400, 'invalid', message, { [field]: message });
}

/** Also the answer for another organization's record, which must look like none at all. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `We couldn't find this ${thing}. It may have been deleted.`);
}

export function forbidden(message = "Your role doesn't allow this. Ask an admin of your group."): Refusal {
  return new Refusal(403, 'forbidden', message);
}

/** The one row that a query was after. */
export function found<Row>([row]: Row[], thing: string): Row {
  if (row === undefined) throw notFound(thing);
  return row;
}
