number: 601/8423/1
title: CIBTAC Level 3 Diploma in Beauty Therapy
body: Confederation of International Beauty Therapy and Cosmetology
level: "3"
sector: 7
