number: 601/8345/7
title: GQA Level 6 NVQ Diploma in Construction Site Management
body: GQA Qualifications Limited
level: "6"
sector: 5
