import type { Words } from './words';

export const dashboard = {
  hello: ['Halo, {{name}}', 'Hello, {{name}}'],
  tabs: { index: ['Ringkasan', 'Overview'], tasks: ['Tugas', 'Tasks'], alerts: ['Peringatan', 'Alerts'] },
} as const satisfies Words;
