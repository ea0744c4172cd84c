import { FILE_KINDS, type FileKind } from '@bunting/core';

export const KIND_NAMES: Record<FileKind, { one: string; many: string }> = {
  note: { one: 'Note', many: 'Notes' },
  contract: { one: 'Contract', many: 'Contracts' },
  flyer: { one: 'Flyer', many: 'Flyers' },
  photo: { one: 'Photo', many: 'Photos' },
  receipt: { one: 'Receipt', many: 'Receipts' },
};

export const TAG_CHOICES = FILE_KINDS.filter((kind) => kind !== 'note').map((kind) => ({
  value: kind,
  label: KIND_NAMES[kind].one,
}));
