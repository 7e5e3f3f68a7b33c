import type { ReactNode } from 'react'
import { StyleSheet, Text } from 'react-native'

/** Words on a web page that only a screen reader gets. */
export function UnseenText({ children }: { children: string }): ReactNode {
  return <Text style={styles.unseen}>{children}</Text>
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
    userSelect: 'none',
  },
})
