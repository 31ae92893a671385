export type DiaryRoutes = {
  Diary: { childId: string };
  Reaction: { childId: string; reactionId: string };
  EditReaction: { childId: string; reactionId?: string };
};
