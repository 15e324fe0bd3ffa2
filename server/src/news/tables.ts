import { boolean, date, index, pgTable, text } from 'drizzle-orm/pg-core';

import { instantColumn, versionColumn } from '../db/columns.ts';
import { NEWS_CATEGORIES } from './fields.ts';

export const newsPosts = pgTable(
  'news_posts',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    summary: text().notNull(),
    body: text().notNull(),
    category: text({ enum: NEWS_CATEGORIES }).notNull(),
    eventDate: date(),
    link: text(),
    /** Null for a draft, and in the future for a scheduled post. */
    publishedAt: instantColumn(),
    /** Whether publishing the post alerts subscribers. */
    shouldAlert: boolean().notNull(),
    updatedAt: instantColumn().notNull(),
    version: versionColumn(),
  },
  (table) => [index('news_posts_published_index').on(table.publishedAt, table.id)],
);

export type NewsPost = typeof newsPosts.$inferSelect;
