/** @jsxRuntime automatic @jsxImportSource preact */
import type { Language } from '@bunting/core';
import type { VNode } from 'preact';
import { catalogs, type Catalog } from '../../volunteers/words/catalogs';
import { Page } from './page';
import { Hero } from './parts';

function problemOf(status: number): keyof Catalog['problems'] {
  if (status === 404) return 'unknownLink';
  if (status === 429) return 'tooBusy';
  return status < 500 ? 'unreadable' : 'broken';
}

export function problemPage(status: number, language: Language): VNode {
  const { title, text } = catalogs[language].problems[problemOf(status)];
  return (
    <Page language={language} title={title}>
      <Hero icon="question" title={title} text={text} />
    </Page>
  );
}
