export type DiaryRoutes = {
  Diary: { childId: string };
  Reaction: { childId: string; reactionId: string };
  EditReaction: {
    childId: string;
    reactionId?: string;
    /** Prefills the suspected food of a new entry. */
    food?: string;
  };
};
