title: Content creator
names: [YouTuber, Influencer, Social media influencer, Vlogger, Blogger, Streamer, TikToker, Podcaster, Digital content producer]
field: creative
icon: videocam
soc: 3554
pay: { group: 33412 }
payNote: This is for people employed in marketing. Most people with their own channel earn little or nothing.
checked: 2027-01
about: You make videos, posts and podcasts, for an employer or for your own audience.
day:
  - Plan the week’s posts and write a short script.
  - Film on a phone, then edit and add captions.
  - Post it, label any advert clearly and reply to comments.
  - Check what people watched, and decide what to make next.
hours: 35 to 40
conditions: [varied, desk, alone, fast, home, shifts, selfEmployed]
interests: { making: 2, solving: 2, creating: 6, helping: 3, leading: 5, sorting: 3 }
skills: [film-video, edit-media, social-media, write-copy, tell-stories, take-photos, create-ideas, follow-trends, measure-campaigns, promote-work, follow-brief, media-law, manage-time]
leadsTo: [marketing-executive, public-relations-officer, journalist, photographer, camera-operator, tv-and-film-producer]
prepare: [digital-skills, data-protection]
ways:
  - kind: apprenticeship
    note: You make content for an employer, and earn a wage.
    steps:
      - { apprenticeship: Content creator, standard: ST0105, level: 3, months: 15 }
  - kind: college
    steps:
      - { course: Extended Diploma in Creative Media Production, number: 601/3987/0, level: 3, months: 22 }
      - &samples { portfolio: Run a channel that shows what you can make, months: 3 }
  - kind: tLevel
    steps:
      - { tLevel: 'Media, Broadcast and Production', number: 610/4092/7 }
      - *samples
  - kind: direct
    name: Build your own channel
    note: Very few channels earn enough to live on. Most platforms pay only people aged 18 or over. By law you must make adverts clear.
    uncommon: true
    steps:
      - { portfolio: Post regularly and build an audience, months: 24 }
      - self-employment
