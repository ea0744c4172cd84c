// Columns that most tables have. Their types are Drizzle's builders, too long to be worth spelling out.
/* eslint-disable @typescript-eslint/explicit-module-boundary-types */
import { bigint, text, timestamp, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const instant = () => timestamp({ withTimezone: true });

export const textOrEmpty = () => text().notNull().default('');

/** Rises with each row, so that lists keep the order in which things were added. */
export const insertionOrder = () => bigint({ mode: 'number' }).generatedByDefaultAsIdentity();

/** The row goes when its parent goes. */
export const belongsTo = (parent: () => AnyPgColumn) =>
  uuid().notNull().references(parent, { onDelete: 'cascade' });

/** The row stays when the other goes. */
export const mayPointAt = (other: () => AnyPgColumn) => uuid().references(other, { onDelete: 'set null' });
