import type {format as english} from '../en/format';
import type {Translation} from '../Translation';

export const format: Translation<typeof english> = {
  lakh: 'लाख',
  crore: 'करोड़',
  justNow: 'अभी-अभी',
  minutesAgo_one: '{{count}} मिनट पहले',
  minutesAgo_other: '{{count}} मिनट पहले',
  hoursAgo_one: '{{count}} घंटा पहले',
  hoursAgo_other: '{{count}} घंटे पहले',
  today: 'आज',
  yesterday: 'कल',
  daysAgo: '{{dayCount}} दिन पहले',
  weekdayNames: 'रवि,सोम,मंगल,बुध,गुरु,शुक्र,शनि',
  monthNames: 'जनवरी,फ़रवरी,मार्च,अप्रैल,मई,जून,जुलाई,अगस्त,सितंबर,अक्टूबर,नवंबर,दिसंबर',
  weekdayDate: '{{weekday}}, {{day}} {{month}}',
  date: '{{day}} {{month}} {{year}}',
  monthYear: '{{month}} {{year}}',
  timeAm: '{{time}} am',
  timePm: '{{time}} pm',
  kilometres: '{{value}} किमी',
  kilobytes: '{{value}} KB',
  megabytes: '{{value}} MB',
};
