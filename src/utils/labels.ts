import type { Category, Difficulty } from '@/types/records';

export const CATEGORY_LABELS: Record<Category, string> = {
  vehicles: 'Vehicles',
  architecture: 'Architecture',
  robots: 'Robots',
  micro: 'Micro builds',
};

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  expert: 'Expert',
};
