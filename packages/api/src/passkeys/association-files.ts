import type { Context } from '../context'

const HIDDEN = { schema: { hide: true } }

/** iOS and Android read these before they let the phone app use this domain's passkeys. */
export function serveAssociationFiles({ app, settings: { iosAppId, androidApp } }: Context): void {
  app.get('/.well-known/apple-app-site-association', HIDDEN, () => ({
    webcredentials: { apps: iosAppId ? [iosAppId] : [] },
  }))

  app.get('/.well-known/assetlinks.json', HIDDEN, () =>
    androidApp
      ? [
          {
            relation: [
              'delegate_permission/common.handle_all_urls',
              'delegate_permission/common.get_login_creds',
            ],
            target: {
              namespace: 'android_app',
              package_name: androidApp.id,
              sha256_cert_fingerprints: androidApp.certificates,
            },
          },
        ]
      : [],
  )
}
