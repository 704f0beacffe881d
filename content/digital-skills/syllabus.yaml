title: Our own statements, within the five areas of the national standards for essential digital skills at level 1
statements:
  - number: '1.1'
    says: Keep a device's system and apps up to date.
    taughtIn: [devices]
    assessedBy: [devices.q3, devices.s5, tidy-files]
  - number: '1.2'
    says: Refine a search, and judge what it finds.
    taughtIn: [searching]
    assessedBy: [searching.s1, searching.s2, lost-form]
  - number: '1.3'
    says: Store information so that it is easy to find, on one device or several.
    taughtIn: [files]
    assessedBy: [files.q4, files.q7, files.s6, tidy-files]
  - number: '1.4'
    says: Solve common technical problems with online help.
    taughtIn: [devices]
    assessedBy: [devices.q7, devices.s4, lost-form]
  - number: '1.5'
    says: Choose online resources to improve your digital skills.
    taughtIn: [devices]
    assessedBy: [devices.q8, devices.s2]
  - number: '2.1'
    says: Edit and lay out text, tables and pictures for a purpose and a reader.
    taughtIn: [documents]
    assessedBy: [documents.s2, documents.s3, poster]
  - number: '2.2'
    says: Edit and improve a picture.
    taughtIn: [images]
    assessedBy: [images.s1, images.s4, poster]
  - number: '2.3'
    says: Enter, format, calculate, sort and chart numbers.
    taughtIn: [spreadsheets]
    assessedBy: [spreadsheets.s2, spreadsheets.s3, budget-sheet]
  - number: '3.1'
    says: Choose and use a way of communicating that suits the reader.
    taughtIn: [communicating]
    assessedBy: [communicating.q5, communicating.s6, send-and-share]
  - number: '3.2'
    says: Manage your online identity.
    taughtIn: [privacy]
    assessedBy: [privacy.q4, privacy.s3]
  - number: '4.1'
    says: Use online services, and manage an account's settings.
    taughtIn: [online-services]
    assessedBy: [online-services.s1, online-services.s4, new-flat]
  - number: '4.2'
    says: Compare offers online, and choose the best.
    taughtIn: [buying]
    assessedBy: [buying.s1, buying.s3, new-flat]
  - number: '5.1'
    says: Protect your privacy, and know your data rights.
    taughtIn: [privacy]
    assessedBy: [privacy.s2, privacy.s6, evening-online]
  - number: '5.2'
    says: Protect devices and data, with a second sign-in step and backups.
    taughtIn: [data-protection/passwords, data-protection/phishing, files]
    assessedBy: [files.s4, evening-online, tidy-files]
  - number: '5.3'
    says: Behave well online, and respect other people's work.
    taughtIn: [wellbeing, images]
    assessedBy: [wellbeing.s1, images.s2]
  - number: '5.4'
    says: Look after your body and mind when you use devices.
    taughtIn: [wellbeing]
    assessedBy: [wellbeing.s3, wellbeing.s4, evening-online]
