number: 603/2021/7
title: CMI Level 3 Certificate in Principles of Management and Leadership
body: Chartered Management Institute
level: "3"
sector: 15
