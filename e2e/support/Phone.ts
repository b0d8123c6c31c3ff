import { expect, type Browser, type Locator, type Page } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { join } from 'node:path';
import { PNG } from 'pngjs';

import type { RootRoutes } from '@/navigation/types';

import { APP_DIRECTORY } from './build';
import { installFakeWebcam } from './fakeWebcam';
import type { Account } from './DevServer';

const APP_URL = 'http://localhost:19006';

export interface PhoneOptions {
  width?: number;
  appearance?: 'dark' | 'light';
  isCameraDenied?: boolean;
  deviceScaleFactor?: number;
}

type Role = Parameters<Page['getByRole']>[0];

/** One installation of the app: a browser context with a phone's size and safe areas. */
export class Phone {
  /** The uncaught errors of the page. The fixture expects none. */
  readonly errors: Error[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(error));
  }

  static async open(
    browser: Browser,
    apiUrl: string,
    account: Account | null,
    options: PhoneOptions,
  ): Promise<Phone> {
    const {
      width = 390,
      appearance = 'dark',
      isCameraDenied = false,
      deviceScaleFactor = 1,
    } = options;
    const storedValues = {
      'nightjar-api-url': apiUrl,
      preferences: JSON.stringify({ state: { appearance }, version: 0 }),
      ...(account && { session: JSON.stringify({ token: account.token, user: account.user }) }),
    };
    const context = await browser.newContext({
      viewport: { width, height: width < 360 ? 640 : 844 },
      deviceScaleFactor,
      timezoneId: 'Europe/Berlin',
      reducedMotion: 'reduce',
      storageState: {
        cookies: [],
        origins: [
          {
            origin: APP_URL,
            localStorage: Object.entries(storedValues).map(([name, value]) => ({ name, value })),
          },
        ],
      },
    });
    // Served from disk, so that the app also starts in airplane mode.
    await context.route(`${APP_URL}/**`, (route) => {
      const isPage = route.request().isNavigationRequest();
      return route.fulfill({
        path: join(
          APP_DIRECTORY,
          isPage ? 'index.html' : decodeURIComponent(new URL(route.request().url()).pathname),
        ),
      });
    });
    await context.addInitScript(installFakeWebcam, isCameraDenied);

    const phone = new Phone(await context.newPage());
    const session = await context.newCDPSession(phone.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: width < 360 ? { top: 20 } : { top: 47, bottom: 34 },
    });
    await phone.start();
    return phone;
  }

  /** Starts the app cold, optionally from a deep link's path. */
  async start(path = '/'): Promise<void> {
    await this.page.goto(APP_URL + path);
    await this.page.waitForFunction(() => window.nightjarNavigation?.isReady());
  }

  /** Opens a screen directly. A flow reaches the screens that it tests by tapping. */
  async openScreen<Name extends keyof RootRoutes>(
    name: Name,
    params?: RootRoutes[Name],
  ): Promise<void> {
    await this.page.evaluate(
      (payload) => window.nightjarNavigation?.dispatch({ type: 'NAVIGATE', payload }),
      { name, params } as object,
    );
  }

  /** Finds a visible control by its exact accessible name. */
  findControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  findText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  /** Taps the last match, which is the one in a sheet or dialog when one is open. */
  async tap(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.findControl(name, role).last().click();
  }

  async type(label: string, text: string): Promise<void> {
    await this.findControl(label, 'textbox')
      .or(this.findControl(label, 'searchbox'))
      .last()
      .fill(text);
  }

  /** Sets a FormDateField to wall-clock text. */
  async pickDate(label: string, value: string): Promise<void> {
    await this.tap(new RegExp(`^${label}:`));
    await this.page.getByLabel(`${label} picker`).fill(value);
    await this.tap('Done');
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.findText(text).first()).toBeVisible();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Returns a picture of the QR code with the given label, as another phone's camera would see it. */
  captureQrCode(label: string | RegExp): Promise<Buffer> {
    return this.findControl(label, 'img').screenshot();
  }

  /** Holds a picture in front of this phone's camera. Null takes it away. */
  async showToCamera(picture: Buffer | null): Promise<void> {
    await this.page.evaluate(
      (base64Png) => window.showToFakeWebcam(base64Png),
      picture?.toString('base64') ?? null,
    );
  }

  /** Doubles the text that is on screen now, up to the 36 px at which the Text component stops. A browser has no font scale. */
  async enlargeText(): Promise<void> {
    await this.page.evaluate(() => {
      const texts = [
        ...document.querySelectorAll<HTMLElement>(
          '[dir]:not([aria-hidden], [role="tablist"] *), [dir="auto"] > span, input, textarea',
        ),
      ];
      const styles = texts.map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        const scale = Math.min(2, Math.max(1, 36 / parseFloat(fontSize)));
        return {
          fontSize: `${parseFloat(fontSize) * scale}px`,
          lineHeight: `${parseFloat(lineHeight) * scale}px`,
        };
      });
      texts.forEach((text, index) => {
        if (text.dataset.isEnlarged) return;
        Object.assign(text.style, styles[index]);
        text.dataset.isEnlarged = 'true';
      });
    });
  }

  /** Writes screenshots/`name`.png once the images have loaded. */
  async saveScreenshot(name: string): Promise<void> {
    await this.page.waitForFunction(() =>
      Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
    );
    await this.page.waitForTimeout(500); // Lets image fades and a sheet's slide end.
    await this.page.screenshot({ path: `screenshots/${name}.png` });
  }
}

export function decodeQrPicture(picture: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(picture);
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data;
}
