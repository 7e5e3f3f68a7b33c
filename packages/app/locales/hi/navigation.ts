import type { Translation } from '../translation'

export const navigation: Translation<'navigation'> = {
  menu: 'मेन्यू',
  closeMenu: 'मेन्यू बंद करें',
  tabs: 'मुख्य भाग',
  Discover: 'खोजें',
  Requests: 'अनुरोध',
  Chats: 'चैट',
  Groups: 'समूह',
  MyProfile: 'मेरी प्रोफ़ाइल',
  Wards: 'मेरी देखभाल में',
  Resources: 'संसाधन',
  Settings: 'सेटिंग',
  Moderation: 'मॉडरेशन',
  requestsWaiting_one: 'अनुरोध, {{count}} का जवाब देना बाकी है',
  requestsWaiting_other: 'अनुरोध, {{count}} का जवाब देना बाकी है',
  chatsUnread_one: 'चैट, {{count}} नया संदेश',
  chatsUnread_other: 'चैट, {{count}} नए संदेश',
}
