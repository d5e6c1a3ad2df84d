/** The user's steps that the screen tests of Capture and Processing share. */
import { screen } from 'expo-router/testing-library';

import { getDocumentContents } from '../../src/use-cases/processing/get-document-contents';
import type { TestServices } from '../create-test-services';
import { buildPhoto } from '../fakes/capture/fake-image';
import { advanceTimers, pressControl, renderApp } from '../render-app';
import { readPageImages } from './stored-state';

/** Each screen of the flow starts its work in an effect, which runs only after the timers of the one before. */
export async function settleScreens() {
  for (let screenCount = 0; screenCount < 3; screenCount++) await advanceTimers();
}

export async function openApp(services: TestServices, url = '/') {
  await renderApp(services, url);
  await settleScreens();
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(name);
    await settleScreens();
  }
}

export async function importPhoto(services: TestServices, lines: string[]) {
  services.photoPicker.enqueueFiles(buildPhoto());
  services.textRecognizer.enqueuePage(lines);
  await openApp(services);
  await pressButtons('Add document', 'Photos');
}

export function getPathname() {
  return screen.getPathname();
}

function getOpenDocumentId() {
  return getPathname().split('/')[2];
}

export function readOpenDocument(services: TestServices) {
  return getDocumentContents(services.database, getOpenDocumentId());
}

export function listOpenPageNames(services: TestServices) {
  return readPageImages(services, getOpenDocumentId()).map(({ name }) => name);
}
