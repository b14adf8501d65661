import { createStore, type StoreApi } from 'zustand/vanilla';

interface CourseState {
  /** The version of each course that is stored on the phone, by race id. */
  versions: Record<string, string>;
}

export type CourseStore = StoreApi<CourseState>;

export function createCourseStore(): CourseStore {
  return createStore<CourseState>(() => ({ versions: {} }));
}
