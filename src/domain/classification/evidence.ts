import type { ContentCategory } from './category';
import type { Reason } from './reason';

/** Natural logarithms of each category's odds against 'unknown', a message from a person. */
export type Scores = Record<Exclude<ContentCategory, 'unknown'>, number>;

export type Evidence = {
  scores: Scores;
  /** What to tell the user if the message ends up in that category. */
  reasons: Partial<Record<ContentCategory, Reason[]>>;
};
