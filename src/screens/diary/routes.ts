export type DiaryRoutes = {
  Diary: { childId: string };
  /** `food` prefills the suspected food of a new entry. */
  EditReaction: { childId: string; reactionId?: string; food?: string };
};
