export const growthKeys = {
  plans: ['developmentPlans'],
  plan: (memberId) => ['developmentPlans', memberId],
  assessments: ['assessments'],
  memberAssessments: (memberId) => ['assessments', 'member', memberId],
  assessment: (assessmentId) => ['assessments', 'detail', assessmentId],
};
