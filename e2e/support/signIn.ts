import { expect, type APIRequestContext, type Page } from '@playwright/test';

import { clickButton } from './buttons';

/** Presses a button of Welcome and returns the window that opens. */
export async function openSignInPage(page: Page, providerName: 'Apple' | 'Google' | 'email'): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await clickButton(page, `Continue with ${providerName}`);
  return popup;
}

export async function submitAddress(signInPage: Page, address: string): Promise<void> {
  await signInPage.getByLabel('Email address').fill(address);
  await clickButton(signInPage, 'Send code');
}

export async function submitCode(signInPage: Page, code: string): Promise<void> {
  await signInPage.getByLabel('Sign-in code').fill(code);
  await clickButton(signInPage, 'Continue');
}

/** Waits for the code step, and returns the code of the newest mail. */
export async function readCode(signInPage: Page, api: APIRequestContext): Promise<string> {
  await expect(signInPage.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const { items } = await (await api.get('/dev/mail')).json();
  return items[0].code;
}

/** Signs up or signs in from Welcome, with the code that the server mails to `address`. */
export async function signInByEmail(page: Page, api: APIRequestContext, address: string): Promise<void> {
  const signInPage = await openSignInPage(page, 'email');
  await submitAddress(signInPage, address);
  await submitCode(signInPage, await readCode(signInPage, api));
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeHidden();
}
