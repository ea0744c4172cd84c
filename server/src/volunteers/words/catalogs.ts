import type { Language } from '@bunting/core';
import { en, type Catalog } from './en';
import { es } from './es';

export type { Catalog };

export const catalogs: Record<Language, Catalog> = { en, es };
