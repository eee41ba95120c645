import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createOptionalLineSchema, createRequiredLineSchema } from '@/core/line-schema';
import { useLocale } from '@/services/locale-context';
import { useAppStore } from '@/store/app-store';
import { updateReportSettings, useReportSettings } from '@/store/report-settings';

import { getDefaultPaperSize } from './document/page-layout';
import { REPORT_TEXT_LIMITS, type Report } from './document/report';

const reportFormSchema = z.object({
  title: createRequiredLineSchema(REPORT_TEXT_LIMITS.title),
  author: createOptionalLineSchema(REPORT_TEXT_LIMITS.author),
});

export type ReportForm = UseFormReturn<
  z.input<typeof reportFormSchema>,
  unknown,
  z.output<typeof reportFormSchema>
>;

/** The title follows `defaultTitle` until the user edits it. The author is stored as it is typed. */
export function useReportForm(defaultTitle: string): ReportForm {
  const store = useAppStore();
  const [initialAuthor] = useState(useReportSettings().author ?? '');
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    mode: 'onChange',
    values: { title: defaultTitle, author: initialAuthor },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name !== 'author') return;
          const author = reportFormSchema.shape.author.safeParse(values.author);
          if (author.success) updateReportSettings(store, { author: author.data });
        },
      }),
    [form, store],
  );

  return form;
}

export function useReportLayout(): Pick<Report, 'photosPerPage' | 'paperSize'> {
  const { photosPerPage, paperSize } = useReportSettings();
  const { regionCode } = useLocale();
  return { photosPerPage, paperSize: paperSize ?? getDefaultPaperSize(regionCode) };
}
