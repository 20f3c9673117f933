import type {Work} from '../types';
import {getDefaultTitle} from './getDefaultTitle';

export function hasDefaultTitle({
  title,
  createdAt,
}: Pick<Work, 'title' | 'createdAt'>): boolean {
  return title === getDefaultTitle(createdAt);
}
