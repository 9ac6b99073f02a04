export const startCourseUpdates = (): void => {};
