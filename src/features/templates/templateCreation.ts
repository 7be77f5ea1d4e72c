/** Returns a template from the New template screen to the picker that opened it. */
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { TemplateResponse } from '@/api/generated';

let resolveCreation: ((template: TemplateResponse | undefined) => void) | undefined;

/** Opens New template. Resolves once it has closed: to the saved template, or undefined. */
export function promptNewTemplate(): Promise<TemplateResponse | undefined> {
  router.push('/templates/new');
  return new Promise((resolve) => (resolveCreation = resolve));
}

/** Returns the function that sets the result of `promptNewTemplate`, which resolves on unmount. */
export function useSetCreatedTemplate(): (template: TemplateResponse) => void {
  const templateRef = useRef<TemplateResponse>(undefined);
  useEffect(() => () => resolveCreation?.(templateRef.current), []);
  return (template) => (templateRef.current = template);
}
