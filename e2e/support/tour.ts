import type { Page } from '@playwright/test'
import type { World } from './test.ts'

/** Called with the page once a screen or state is fully shown. It may resize the page, and puts it back. */
export type Look = (page: Page, name: string) => Promise<void>

/** Walks through every screen and state of one part of the app. The screenshots and the finish test both take it. */
export type Tour = (world: World, look: Look) => Promise<void>
