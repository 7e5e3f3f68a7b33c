import { t } from 'i18next'
import { AppState } from 'react-native'
import { navigationRef } from '../../navigation/ref'
import { openChannelId } from '../chat/engine/open-channel'
import type { Notice } from './notifier-types'
import type { PushMessage } from './push-gateway'

const REQUESTS_TAG = 'requests'

/** In front, a call rings by itself, and the open chat shows its own messages. */
export function isSeenAlready(message: PushMessage): boolean {
  if (AppState.currentState !== 'active' || message.kind === 'request') return false
  return message.kind === 'call' || message.channelId === openChannelId()
}

/** A chat has one notice at a time, so "Missed call" takes the place of "Incoming call". */
export function toNotice(message: PushMessage): Notice {
  return {
    tag: message.kind === 'request' ? REQUESTS_TAG : message.channelId,
    title: message.name,
    body: t(`notifications.${message.kind}`),
  }
}

export function openScreenOf(tag: string): void {
  if (!navigationRef.isReady()) {
    const stopWaiting = navigationRef.addListener('ready', () => {
      stopWaiting()
      openScreenOf(tag)
    })
  } else if (tag === REQUESTS_TAG) navigationRef.navigate('Requests')
  else navigationRef.navigate('Conversation', { channelId: tag })
}
