/** @jsxRuntime automatic @jsxImportSource preact */
// What public pages, printouts and emails share.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { flagColors, palette } from '@bunting/core';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import { ASSETS_DIR } from '../locations';

export const HTML_MIME = 'text/html; charset=utf-8';

export function renderDocument(root: VNode): string {
  return `<!doctype html>${render(root)}`;
}

export function readAsset(name: string): string {
  // A browser hashes inline text with plain line ends, whatever git checked out.
  return readFileSync(join(ASSETS_DIR, name), 'utf8').replaceAll('\r\n', '\n');
}

/** A style sheet from assets/, with the palette as its variables. */
export function readStyleSheet(name: string): string {
  const variables = Object.entries(palette).map(([color, value]) => `--${color}:${value}`);
  return `:root{${variables.join(';')}}${readAsset(name)}`;
}

const FLAG_PITCH = 30;

export function Flags(): VNode {
  return (
    <svg class="flags" width="100%" height="26" aria-hidden="true">
      <pattern id="flags" width={FLAG_PITCH * flagColors.length} height="30" patternUnits="userSpaceOnUse">
        {flagColors.map((color, flag) => (
          <path d={`M${flag * FLAG_PITCH + 2} 0h26l-13 26z`} fill={color} />
        ))}
      </pattern>
      <rect width="100%" height="26" fill="url(#flags)" />
    </svg>
  );
}
