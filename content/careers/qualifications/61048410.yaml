number: 610/4841/0
title: City & Guilds Level 3 Award in the Installation and Maintenance of Small Solar Photovoltaic Systems
body: City & Guilds Limited
level: "3"
sector: 5
