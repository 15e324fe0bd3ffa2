import type { NewsPost } from '../../api/generated';
import { findWebLink } from '../../lib/links';

export function listParagraphs(body: string): string[] {
  return body
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '');
}

export function formatShareMessage({ title, summary, link }: NewsPost): string {
  return [title, summary, findWebLink(link)?.url].filter(Boolean).join('\n\n');
}
