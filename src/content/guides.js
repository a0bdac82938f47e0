// Thoughts of self-harm can come with any score, so no card, in any band, may imply that all is well.
// The steps also have to suit someone who is pregnant, frail or living with heart disease.
export const GUIDES = {
  good: [
    {
      scene: 'parkBench',
      alt: 'Two people talk on a park bench under a wide tree.',
      title: 'A score is only part of it',
      text: 'Seven questions can’t cover everything. If something weighs on you, tell a doctor or someone you trust, and tap Get help if you feel unsafe.',
    },
    {
      scene: 'kitchenTable',
      alt: 'Two friends sit at a kitchen table with a teapot and two mugs.',
      title: 'Keep in touch',
      text: 'Think of one person whose company you like. Send a message, or find a time to sit down together this week.',
    },
    {
      scene: 'dogWalk',
      alt: 'An older woman walks her dog along a path through low hills.',
      title: 'Move in your own way',
      text: 'A short stroll counts, and so do a few stretches in a chair. Go at your own pace, within any advice from your doctor or midwife.',
    },
    {
      scene: 'garden',
      alt: 'A man waters pot plants beside a garden shed.',
      title: 'Keep some time for you',
      text: 'Set aside a few minutes for something you care about, such as music, plants or a book. It doesn’t have to be useful.',
    },
  ],
  mild: [
    {
      scene: 'lakeside',
      alt: 'A woman sits on a bench beside a still lake, with her eyes closed.',
      title: 'Pause for a minute',
      text: 'Sit comfortably and breathe out a little more slowly than you breathe in, without holding your breath. Stop if you feel dizzy or uneasy.',
    },
    {
      scene: 'doorstep',
      alt: 'A pregnant woman stands outside her front door with a mug, in the morning sun.',
      title: 'Find some daylight',
      text: 'Step outside for a few minutes early in your day. If going out is hard, sit by a window.',
    },
    {
      scene: 'notebook',
      alt: 'A man in a wheelchair writes in a notebook at his desk.',
      title: 'Put it on paper',
      text: 'Write down what is on your mind, in any order. Choose one small thing to act on, and leave the rest for another day.',
    },
    {
      scene: 'eveningBook',
      alt: 'An older man reads in an armchair by a lamp, with the moon in the window.',
      title: 'Wind down before bed',
      text: 'Dim the lights and put screens aside for the last half hour. Try to get up at about the same time each day.',
    },
    {
      scene: 'healthCentre',
      alt: 'A woman walks up to the door of a small health centre.',
      title: 'If it lasts, talk it over',
      text: 'If you feel this way for two more weeks, or it gets harder, talk to a doctor or counsellor. You can go sooner, and if you feel unsafe, tap Get help now.',
    },
  ],
  moderate: [
    {
      scene: 'consultingRoom',
      alt: 'A man talks while a counsellor listens, in a quiet room with two armchairs.',
      title: 'Talk to a professional',
      text: 'Ask to see a doctor or counsellor this week, or your midwife if you are pregnant. If it is hard to begin, you could show them your answers.',
    },
    {
      scene: 'umbrella',
      alt: 'Two people share one umbrella on a rainy street.',
      title: 'Tell someone you trust',
      text: 'You don’t need to explain it all. “I’ve been finding things hard lately” is enough to start with.',
    },
    {
      scene: 'curtains',
      alt: 'A woman draws back a curtain, and sunlight falls across the floor.',
      title: 'One small thing at a time',
      text: 'Choose something that takes a few minutes, such as opening the curtains or washing your face. It is fine to rest afterwards.',
    },
    {
      scene: 'soup',
      alt: 'An older man stirs a pan of soup in a small kitchen.',
      title: 'Keep the basics simple',
      text: 'Try to eat at regular times, even something small, and keep taking any medicines as prescribed. Alcohol can make mood and sleep worse.',
    },
    {
      scene: 'lighthouse',
      alt: 'A lighthouse shines over a small boat on a calm sea at dusk.',
      title: 'Plan for harder moments',
      text: 'Decide who you would call, and keep their number close. If you have thoughts of hurting yourself, tap Get help without waiting for an appointment.',
    },
  ],
  high: [
    {
      scene: 'sofaCall',
      alt: 'A woman makes a phone call from her sofa, with a cat asleep beside her.',
      title: 'Speak to a professional today',
      text: 'Call your doctor, midwife or a mental health service, and say how you have been feeling. If calling is too much, ask someone to do it with you.',
    },
    {
      scene: 'helpline',
      alt: 'A person wearing a headset listens to a caller at a lamplit desk.',
      title: 'You can talk to someone now',
      text: 'Tap Get help to find a crisis line; you don’t need the right words. If you might hurt yourself, or already have, call your emergency number now.',
    },
    {
      scene: 'visitor',
      alt: 'A friend with a bag of shopping is met at an open front door.',
      title: 'Ask for company',
      text: 'Ask someone you trust to come round or stay on the phone. They could also look after anything that you don’t feel safe having near you.',
    },
    {
      scene: 'rainyWindow',
      alt: 'A man sits with a warm drink and his feet on the floor, watching rain at the window.',
      title: 'Just the next few minutes',
      text: 'Notice the chair or the floor holding you up. Slowly name three things that you can see, hear or touch.',
    },
    {
      scene: 'dawn',
      alt: 'Two people sit together on a hillside as the sun comes up.',
      title: 'Go gently with yourself',
      text: 'Feeling this way is not your fault, and you deserve support. Leave what can wait, and rest when you need to.',
    },
  ],
};
