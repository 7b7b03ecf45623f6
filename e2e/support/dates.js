const spoken = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeZone: 'UTC' });

/** Taps a `YYYY-MM-DD` on the calendar that is showing, turning to its month first. */
export async function tapDate(page, date) {
  const first = page.getByRole('button', { name: /^\w+day 1 \w+ \d{4}/ });
  const shown = new Date(`${(await first.getAttribute('aria-label')).split(':')[0]} UTC`);
  const wanted = new Date(date);
  const monthOf = (day) => 12 * day.getUTCFullYear() + day.getUTCMonth();
  const months = monthOf(wanted) - monthOf(shown);
  for (let turn = 0; turn < Math.abs(months); turn++) {
    await page.getByRole('button', { name: months > 0 ? 'Next month' : 'Previous month' }).click();
  }
  const name = spoken.format(wanted).replace(',', '');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}
