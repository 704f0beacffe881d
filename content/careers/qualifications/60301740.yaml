number: 603/0174/0
title: Qualifications Scotland Level 6 Diploma in Conveyancing Law and Practice
body: Qualifications Scotland
level: "6"
sector: 15
