import { test as baseTest, expect } from '@playwright/test';

import { DevServer, type Account } from './DevServer';
import { Phone, type PhoneOptions } from './Phone';

interface Fixtures {
  /** Starts from the demo club instead of an empty database: `test.use({ isSeeded: true })`. */
  isSeeded: boolean;
  server: DevServer;
  openPhone: (account: Account | null, options?: PhoneOptions) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  isSeeded: [false, { option: true }],

  async server({ isSeeded }, provide) {
    const server = await DevServer.start(isSeeded);
    await provide(server);
    await server.stop();
  },

  async openPhone({ browser, server }, provide, testInfo) {
    const phones: Phone[] = [];
    const deviceScaleFactor = testInfo.project.name === 'screenshots' ? 2 : 1;
    await provide(async (account, options) => {
      const phone = await Phone.open(browser, server.url, account, {
        deviceScaleFactor,
        ...options,
      });
      phones.push(phone);
      return phone;
    });
    for (const [index, { page }] of phones.entries()) {
      if (testInfo.status !== 'passed')
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await page.context().close();
    }
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },
});

export { expect };
