import { CODE_LIFE_MINUTES } from '@saathi/core/auth/fields'
import { APP_NAME } from '@saathi/core/brand'
import type { Language } from '@saathi/core/languages'
import { createTransport } from 'nodemailer'

type CodeMail = { email: string; code: string; language: Language }

export type Mailer = {
  delivery: 'mail' | 'terminal'
  sendCode: (mail: CodeMail) => Promise<void>
  close: () => void
}

const WORDING: Record<Language, (code: string) => { subject: string; lines: string[] }> = {
  en: (code) => ({
    subject: `${code} is your ${APP_NAME.en} code`,
    lines: [
      `Your code to sign in to ${APP_NAME.en} is ${code}`,
      `It works once, for ${CODE_LIFE_MINUTES} minutes.`,
      'Do not tell this code to anyone. We will never ask you for it.',
      'If you did not ask for a code, you do not need to do anything.',
    ],
  }),
  hi: (code) => ({
    subject: `आपका ${APP_NAME.hi} कोड ${code} है`,
    lines: [
      `${APP_NAME.hi} में साइन इन करने का आपका कोड यह है: ${code}`,
      `यह ${CODE_LIFE_MINUTES} मिनट तक, सिर्फ़ एक बार काम करेगा।`,
      'यह कोड किसी को न बताएँ। हम आपसे यह कोड कभी नहीं माँगेंगे।',
      'अगर आपने कोड नहीं माँगा था, तो आपको कुछ करने की ज़रूरत नहीं है।',
    ],
  }),
}

const SMTP_TIMEOUT_MS = 10_000

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    delivery: 'mail',
    sendCode: async ({ email, code, language }) => {
      const { subject, lines } = WORDING[language](code)
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject,
        text: lines.join('\n\n'),
        headers: { 'Content-Language': language },
      })
    },
    close: () => transport.close(),
  }
}

/** For trying the app on one's own machine. It writes to the terminal, not to the log. */
export function createTerminalMailer(): Mailer {
  return {
    delivery: 'terminal',
    sendCode: async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
    close: () => {},
  }
}
