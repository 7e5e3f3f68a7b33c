import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'

export const STATE_ICONS = { queued: Clock, sent: Check, seen: CheckCheck, not_sent: CircleAlert }
