import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';
import { v4 } from 'uuid';

/** Not `randomUUID`, which a browser offers only over HTTPS. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}

/** An id for the record that a form will create. Sent again after a time-out, it makes no second record. */
export function useNewId(): string {
  const [id] = useState(newId);
  return id;
}
