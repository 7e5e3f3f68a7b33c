import NetInfo from '@react-native-community/netinfo'

// Left on, NetInfo polls a Google address to see whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false })

export function watchNetwork(report: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false))
}
