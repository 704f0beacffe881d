number: 603/0173/9
title: Qualifications Scotland Level 4 Diploma in Conveyancing Law and Practice
body: Qualifications Scotland
level: "4"
sector: 15
