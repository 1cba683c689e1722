// A page of about 2 kB with no script: it opens on one bar of signal, and a mail scanner cannot set it off.

import { escape } from 'es-toolkit';
import type { Response } from 'express';

import { PALETTES } from '@/constants/theme';
import { SEVERITY_TONES, type Wording } from '@/domain/alerts/schemas';
import { countOf } from '@/domain/measures/format';

const { dark: colours } = PALETTES;

const STYLE = `
body { margin: 0; background: ${colours.background}; color: ${colours.text}; font: 16px/1.4 system-ui, sans-serif }
main { display: grid; gap: 16px; max-width: 520px; margin: 0 auto; padding: 24px 16px; overflow-wrap: anywhere }
h1, p { margin: 0; white-space: pre-line }
h1 { padding: 16px; border-left: 4px solid; border-radius: 12px; background: ${colours.card}; font-size: 20px }
button { width: 100%; min-height: 64px; border: 0; border-radius: 8px; font: 600 18px system-ui, sans-serif;
  background: ${colours.accent}; color: ${colours.onAccent} }
button:active { opacity: 0.7 }
[role=status] { color: ${colours.ok}; font-size: 18px; font-weight: 600 }
a { padding: 12px 0; color: ${colours.accentText}; font-weight: 600 }`;

function sendPage(response: Response, { title, text, link, severity }: Wording, action: string): void {
  response.type('html').send(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>Lapwing alert</title>
<style>${STYLE}</style>
<main>
<h1 style="border-color: ${colours[SEVERITY_TONES[severity]]}">${escape(title)}</h1>
${action}
<p>${escape(text)}</p>
<a href="${escape(link)}">Open in Lapwing</a>
</main>
</html>`);
}

export function sendAlertPage(
  response: Response,
  { wording, unanswered, isOver }: { wording: Wording; unanswered: number; isOver: boolean },
): void {
  const label = unanswered > 1 ? `Acknowledge ${countOf(unanswered, 'alert')}` : 'Acknowledge';
  const status = isOver ? 'Resolved. It needs no answer.' : '✓ Acknowledged. Reminders and escalation have stopped.';
  const action =
    unanswered > 0 ? `<form method="post"><button>${label}</button></form>` : `<p role="status">${status}</p>`;
  sendPage(response, wording, action);
}

export function sendExpiredPage(response: Response, publicUrl: string): void {
  const text = 'Nothing was acknowledged. Sign in to see which alerts are open.';
  const wording: Wording = {
    title: 'This link no longer works',
    text,
    link: `${publicUrl}/app/alerts`,
    severity: 'info',
  };
  sendPage(response.status(404), wording, '');
}
