import type { Translation } from '../translation'

export const notifications: Translation<'notifications'> = {
  title: 'सूचनाएँ',
  hint: 'संदेशों, दोस्ती के अनुरोधों और कॉल के लिए, जब ऐप चल रहा हो। इनमें संदेश की बात कभी नहीं दिखती।',
  refused: 'इस डिवाइस पर इस ऐप की सूचनाओं की अनुमति नहीं है। डिवाइस की सेटिंग में जाकर अनुमति दें।',
  message: 'नया संदेश',
  missedCall: 'मिस्ड कॉल',
  call: 'कॉल आ रही है',
  request: 'दोस्ती का नया अनुरोध',
  accepted: 'आपका दोस्ती का अनुरोध स्वीकार हो गया है',
}
