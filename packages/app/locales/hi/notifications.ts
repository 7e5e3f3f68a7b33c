import type { Translation } from '../translation'

export const notifications: Translation<'notifications'> = {
  title: 'सूचनाएँ',
  hint: 'संदेशों, दोस्ती के अनुरोधों और कॉल के लिए, जब ऐप चल रहा हो। इनमें संदेश की बात कभी नहीं दिखती।',
  refused: 'इस डिवाइस पर इस ऐप की सूचनाओं की अनुमति नहीं है। डिवाइस की सेटिंग में जाकर अनुमति दें।',
  message: 'नया संदेश',
  missedCall: 'छूटी हुई कॉल',
  call: 'कॉल आ रही है',
  request: 'दोस्ती का नया अनुरोध',
  accepted: 'आपका दोस्ती का अनुरोध मान लिया गया है',
}
