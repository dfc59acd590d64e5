import { html } from '@wardline/domain/text/html'
import type { Mail } from '@wardline/server/platform/mailer'

/** What the mailbox holds, newest first. The page reloads itself. */
export function renderMailPage(mails: readonly Mail[]): string {
    const articles = mails.toReversed().map(
        ({ to, subject, text }) =>
            html`<article>
                <small>To ${to}</small>
                <h2>${subject}</h2>
                <p>${text}</p>
            </article>`,
    )
    return html`<!doctype html>
        <html lang="en">
            <meta charset="utf-8" />
            <meta name="viewport" content="width=device-width" />
            <meta http-equiv="refresh" content="5" />
            <title>Wardline mailbox</title>
            <style>
                html {
                    color-scheme: light dark;
                    background: light-dark(#f6f8fd, #0d1220);
                    font: 15px/1.5 system-ui;
                }
                body {
                    max-width: 640px;
                    margin: auto;
                    padding: 16px;
                }
                article {
                    margin: 12px 0;
                    padding: 16px;
                    border-radius: 16px;
                    background: light-dark(#fff, #151c2e);
                    border: 1px solid light-dark(#d3daea, #2e3a56);
                }
                h2 {
                    margin: 0 0 8px;
                    font-size: 17px;
                }
                p {
                    margin: 0;
                    white-space: pre-wrap;
                    overflow-wrap: anywhere;
                }
            </style>
            <h1>Mailbox</h1>
            ${mails.length > 0 ? articles : 'Sign-in codes, invitations and escalations will show here.'}
        </html>`.markup
}
