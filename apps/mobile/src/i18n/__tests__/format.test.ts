import { t } from '..';
import {
  formatAgo,
  formatClock,
  formatDay,
  formatDuration,
  formatMonth,
  formatOrdinal,
  formatTime,
} from '../format';

test('times are on the twelve-hour clock', () => {
  expect(['00:05', '12:00', '18:30'].map(formatTime)).toEqual(['12:05 am', '12:00 pm', '6:30 pm']);
});

test('days near today are named, and another year is said', () => {
  const days = ['2027-01-01', '2026-12-31', '2027-01-02', '2027-01-20', '2026-12-28'];
  expect(days.map((day) => formatDay(day, '2027-01-01'))).toEqual([
    'Today',
    'Yesterday',
    'Tomorrow',
    'Wed 20 Jan',
    'Mon 28 Dec 2026',
  ]);
  expect(formatMonth('2026-12', '2027-01-01')).toBe('December 2026');
});

test('places take their English endings', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 102, 111].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 102nd 111th',
  );
});

test('lengths of time use the unit that suits them', () => {
  expect([0, 40, 2700, 5400, 7200].map(formatDuration)).toEqual([
    '0 min',
    '40 s',
    '45 min',
    '1 h 30 min',
    '2 h',
  ]);
  expect([161_000, 1, 0, -5000].map(formatClock)).toEqual(['2:41', '0:01', '0:00', '0:00']);
  expect([-1000, 3_600_000, 3 * 86_400_000].map(formatAgo)).toEqual([
    'just now',
    '1 hour ago',
    '3 days ago',
  ]);
});

test("a gym's or member's own words are never read as keys or markup", () => {
  const unit = '$t(common.back) {{unit}} <b>';
  expect(t('summary.rounds.forceNote', { unit })).toContain(unit);
});
