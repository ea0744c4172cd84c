/** @jsxRuntime automatic @jsxImportSource preact */
import { formatWhen, type Language } from '@bunting/core';
import type { ComponentChildren, VNode } from 'preact';
import { toLocalSpan } from '../../time/zones';
import type { SignupRefusal } from '../../volunteers/signups/refusals';
import { catalogs } from '../../volunteers/words/catalogs';

const DRAWINGS = {
  calendar: 'M4 6h16v15H4zM4 11h16M8 3v4M16 3v4',
  pin: 'M12 22C7 17 5 13 5 10a7 7 0 0 1 14 0c0 3-2 7-7 12zM12 8a2 2 0 1 0 .01 0',
  mail: 'M3 5h18v14H3zM3 7l9 6 9-6',
  check: 'M4 13l5 5L20 7',
  question: 'M8 8a4 4 0 1 1 6 3.500c-1.500 1-2 1.500-2 3.500M12 20v.01',
};

export function Icon({ name }: { name: keyof typeof DRAWINGS }): VNode {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={DRAWINGS[name]} />
    </svg>
  );
}

export function Hero({
  icon,
  title,
  text,
}: {
  icon: keyof typeof DRAWINGS;
  title: string;
  text: string;
}): VNode {
  return (
    <div class={icon === 'check' ? 'hero good' : 'hero'}>
      <Icon name={icon} />
      <h1>{title}</h1>
      <p class="soft">{text}</p>
    </div>
  );
}

export function Notice({
  title,
  bad,
  children,
}: {
  title: string;
  bad?: boolean;
  children: ComponentChildren;
}): VNode {
  return (
    <div class={bad ? 'notice bad' : 'notice'} role={bad ? 'alert' : 'status'}>
      <h2>{title}</h2>
      {children}
    </div>
  );
}

interface RefusalNoticeProps {
  refusal: SignupRefusal;
  language: Language;
  zone: string;
  /** Stands in place of the refusal's own advice. */
  next?: string;
  children?: ComponentChildren;
}

export function RefusalNotice({
  refusal: { reason, shortages },
  language,
  zone,
  next,
  children,
}: RefusalNoticeProps): VNode {
  const words = catalogs[language].refusals[reason];
  return (
    <Notice title={words.title(shortages[0]?.remaining ?? 0)} bad={reason !== 'already_signed_up'}>
      {shortages.map(({ spot, remaining }) => (
        <p>
          {spot.title}, {formatWhen(toLocalSpan(spot, zone), { language })}
          {reason === 'spot_full' && remaining > 0 && ` (${catalogs[language].event.placesLeft(remaining)})`}
        </p>
      ))}
      <p>{next ?? words.next}</p>
      {children}
    </Notice>
  );
}

const INPUTS = {
  name: { autocomplete: 'name', autocapitalize: 'words', required: true },
  email: { type: 'email', autocomplete: 'email', required: true },
  phone: { type: 'tel', autocomplete: 'tel' },
  comment: {},
} as const;

interface FieldProps {
  name: keyof typeof INPUTS;
  id?: string;
  label: string;
  value?: string;
  fault?: string;
  autofocus?: boolean;
}

export function Field({ name, id = name, label, value, fault, autofocus }: FieldProps): VNode {
  const faultId = fault && `${id}-fault`;
  return (
    <div class="field">
      <label for={id}>{label}</label>
      <input
        id={id}
        name={name}
        value={value}
        autofocus={autofocus}
        aria-invalid={fault ? 'true' : undefined}
        aria-describedby={faultId}
        {...INPUTS[name]}
      />
      {fault && (
        <p id={faultId} class="fault">
          {fault}
        </p>
      )}
    </div>
  );
}
