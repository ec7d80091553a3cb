import { useEffect, type ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import type { LocationFields } from '@/shared/schemas/geo';
import { PostalLocationFields } from './PostalLocationFields';

export function HomeLocationFields({ form }: { form: UseFormReturn<LocationFields> }): ReactNode {
  const { subscribe, setValue } = form;
  // A city that was chosen for one postal code must not locate another.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          if (name === 'postalCode' && type === 'change') setValue('city', '');
        },
      }),
    [subscribe, setValue],
  );

  return (
    <FormProvider {...form}>
      <PostalLocationFields />
    </FormProvider>
  );
}
