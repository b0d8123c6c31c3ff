import { screen } from '@testing-library/react-native';

import { addDays } from '@/utils/schedule';
import { createNightReport, currentNightDate } from '@dev/fake-server/nightReportFixture';
import { Refusal, type FakeResponses } from '@dev/fake-server/types';
import { press, renderApp, setNetworkConnected } from '@test/renderApp';

const renderReport = (responses?: FakeResponses) =>
  renderApp({ user: 'admin', route: ['NightReport'], responses });

describe('night report', () => {
  it('shows the revenue of the night’s events as ticket sales', async () => {
    await renderReport();

    expect(await screen.findByLabelText('Ticket sales €12,640.00')).toBeOnTheScreen();
  });

  it('selects the peak hour at first', async () => {
    await renderReport();

    expect(await screen.findByRole('radio', { name: /€1,842.50$/ })).toBeChecked();
  });

  it('reads out a negative hour in the venue’s time zone', async () => {
    const hours = [{ startsAt: '2027-01-10T01:00:00Z', netCents: -850 }];
    await renderReport({ 'GET /admin/reports/night': { ...createNightReport(), hours } });

    expect(await screen.findByRole('radio', { name: '02:00, −€8.50' })).toBeOnTheScreen();
  });

  it('shares the CSV file unchanged', async () => {
    const file = { fileName: 'night.csv', content: '\uFEFFItem,Amount\r\n' };
    const { services } = await renderReport({ 'GET /admin/reports/night/csv': file });

    await press('Export as CSV');

    expect(services.system.shareCsvFile).toHaveBeenCalledWith(file.fileName, file.content);
  });

  it('exports the selected night', async () => {
    const { server } = await renderReport();

    await press(/^Night:/);
    await press(/Previous night/, 'radio');
    await press('Export as CSV');

    expect(server.listRequests('GET /admin/reports/night/csv')[0]?.query).toEqual({
      date: addDays(currentNightDate, -1),
    });
  });

  it('refuses a night in the future', async () => {
    const { services } = await renderReport();
    services.datePicker.pickValue.mockResolvedValue(addDays(currentNightDate, 1));

    await press(/^Night:/);
    await press(/^Another night/);
    await press('Show this night');

    expect(await screen.findByText(/Choose a past night/)).toBeOnTheScreen();
  });

  it('keeps the picker when a night fails to load', async () => {
    const { server } = await renderReport();
    await press(/^Night:/);
    server.setResponses({ 'GET /admin/reports/night': new Refusal('RATE_LIMITED', 429) });

    await press(/Previous night/, 'radio');

    await screen.findByText('We couldn’t load this');
    expect(screen.getByRole('button', { name: /^Night:/ })).toBeOnTheScreen();
  });

  it('disables the export while offline', async () => {
    await renderReport();
    await screen.findByText('By venue');

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeDisabled();
  });
});
