import escapeHtml from 'escape-html';

import type { Mail } from './mailer';

/** Every part is plain text. */
export type Letter = {
  to: string;
  subject: string;
  /** Who it is from, such as the gym's name. */
  sender: string;
  heading: string;
  /** The one thing to take away, set large. */
  highlight?: string;
  paragraphs: string[];
};

const STYLES = {
  page: 'margin:0;padding:24px 16px;background:#0B0D10;font-family:system-ui,sans-serif',
  card: 'max-width:420px;margin:auto;padding:24px;border-radius:16px;background:#141820',
  sender: 'margin:0;font-size:14px;font-weight:600;color:#F58A2A',
  heading: 'margin:8px 0 0;font-size:22px;color:#F5F7FA',
  highlight: 'margin:20px 0;font:700 32px monospace;letter-spacing:2px;color:#F5F7FA',
  paragraph: 'margin:12px 0 0;font-size:15px;line-height:1.5;color:#A3A9B4',
};

function block(tag: string, style: keyof typeof STYLES, text?: string): string[] {
  return text ? [`<${tag} style="${STYLES[style]}">${escapeHtml(text)}</${tag}>`] : [];
}

/** The same words as a text part and an HTML part. */
export function composeMail(letter: Letter): Mail {
  const { to, subject, sender, heading, highlight, paragraphs } = letter;
  const html = [
    `<!doctype html><html lang="en"><body style="${STYLES.page}"><div style="${STYLES.card}">`,
    ...block('p', 'sender', sender),
    ...block('h1', 'heading', heading),
    ...block('p', 'highlight', highlight),
    ...paragraphs.flatMap((paragraph) => block('p', 'paragraph', paragraph)),
    '</div></body></html>',
  ].join('\n');
  const text = [heading, highlight, ...paragraphs, sender].filter(Boolean).join('\n\n');
  return { to, subject, text, html };
}
